@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('../../app/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('../../app/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('../../app/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: Raleway;
  font-weight: 700;
  src: url('../../app/assets/fonts/Raleway-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-weight: 400;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field and reserves no width for a scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * A covered screen keeps its layout, as on a phone. React Navigation's browser stack removes it, and FlashList then
 * measures every item as 0 pixels high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
