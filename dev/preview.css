@font-face {
  font-family: Poppins-Regular;
  src: url('../assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #10375c;
  color: #fff;
  font-family: Poppins-Regular, sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}
#root > p {
  margin: auto;
}

/* A covered screen keeps its layout and scroll position, as it does on a phone. */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}

.desk {
  flex: 1;
  display: flex;
  min-height: 0;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #dce3ed;
  color: #10375c;
}
.desk iframe {
  width: 390px;
  height: min(844px, calc(100vh - 40px));
  border: 8px solid #0f172a;
  border-radius: 36px;
  background: #10375c;
}
.desk aside {
  display: grid;
  gap: 12px;
  width: 260px;
  max-height: calc(100vh - 64px);
  overflow: auto;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
  font-size: 13px;
}
.desk h1 {
  margin: 0;
  font: 16px Poppins-Bold;
}
.desk label {
  display: grid;
  gap: 4px;
}
.desk label.tick {
  display: flex;
  align-items: center;
}
.desk select,
.desk button,
.desk input:not([type='checkbox']) {
  padding: 8px;
  border: 1px solid #7490b5;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.desk button {
  cursor: pointer;
}
