<resources>
  <string name="app_name">Changeover</string>
  <string name="widget_name">Scores and headlines</string>
  <string name="widget_description">Your live or next match, and the top two stories.</string>
</resources>
