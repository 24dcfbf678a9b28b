@font-face {
  font-family: Inter-Regular;
  src: url('/assets/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/assets/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/assets/assets/fonts/Inter-Bold.ttf');
}

/* A phone draws CJK text in the weight of the requested font; a browser needs to be told. */
@font-face {
  font-family: Inter-SemiBold;
  src: local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-D7AF, U+FF00-FFEF;
}

@font-face {
  font-family: Inter-Bold;
  src: local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-D7AF, U+FF00-FFEF;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  font-family: sans-serif;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#status {
  margin: auto;
  color: #666;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* In a desktop window the body is the phone. Its transform keeps dialogs inside it. */
@media (min-width: 520px) {
  html {
    display: flex;
    overflow: hidden;
    background: #bbb;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: auto;
    border-radius: 32px;
    background: #f3f3f3;
    transform: translateZ(0);
  }
}
