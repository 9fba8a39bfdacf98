@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: dimgray;
}

/* The transform keeps modals, which are fixed-position children of body, inside the phone's width. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto !important;
  overflow: hidden;
  transform: translateX(0);
}

#root {
  display: flex;
  height: 100%;
}
