<resources>
  <color name="background">#000000</color>
  <color name="primary">#C91D24</color>
  <color name="primary_text">#FF5B57</color>
</resources>
