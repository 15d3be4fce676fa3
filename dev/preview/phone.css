html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: Vazirmatn-Regular;
  src: url('../../src/assets/fonts/Vazirmatn-Regular.ttf');
}

@font-face {
  font-family: Vazirmatn-SemiBold;
  src: url('../../src/assets/fonts/Vazirmatn-SemiBold.ttf');
}

@font-face {
  font-family: Vazirmatn-Bold;
  src: url('../../src/assets/fonts/Vazirmatn-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A phone always has a fallback for Arabic names, and a desktop may not. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Vazirmatn-Regular.ttf');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Vazirmatn-SemiBold.ttf');
  unicode-range: U+0600-06FF;
}
