/* The native projects bundle these fonts; a browser has to load them. */
@font-face {
  font-family: Nunito-SemiBold;
  src: url('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}

#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #000;
}

#phone * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
#phone textarea {
  field-sizing: content;
}

/* The navigators hide a covered screen with `display: none`. FlashList would then measure a
   height of zero, mount every row and lose its scroll offset. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab; a browser would keep it behind the active one. */
#phone [style*='z-index: -1'] {
  visibility: hidden;
}

@media (min-width: 600px) {
  body {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    column-gap: 40px;
    background: #1d1e24;
  }
  #phone {
    grid-area: 1 / 2;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 40px;
    box-shadow:
      0 0 0 6px #34363f,
      0 24px 80px #000a;
  }
  /* The app measures its insets from an element padded with `env()`, which CSS cannot set. */
  [style*='safe-area-inset-top'] {
    padding-block: 20px 12px !important;
  }
}
