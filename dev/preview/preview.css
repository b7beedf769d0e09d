body {
  margin: 0;
  background: #e7e9ee;
  color: #111827;
  font:
    14px Poppins-Regular,
    sans-serif;
}

#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100dvh;
}

/* The padding stands for Android's status bar and home bar. */
main {
  display: flex;
  flex: none;
  box-sizing: border-box;
  width: 412px;
  height: min(915px, 100dvh - 48px);
  padding: 24px 0 16px;
  overflow: hidden;
  border-radius: 32px;
  background: #000;
  box-shadow:
    0 0 0 8px #000,
    0 24px 60px #0005;
}

/* Android draws neither a focus ring on a field nor a scrollbar gutter. */
main * {
  scrollbar-width: none;
}
main input {
  outline: none;
}

aside {
  box-sizing: border-box;
  width: 440px;
  max-height: 100dvh;
  padding: 24px 12px;
  overflow-y: auto;
}
aside h1 {
  margin: 0 0 12px;
  font: 20px Poppins-SemiBold;
}
aside fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin: 0 0 12px;
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}
aside legend {
  float: left;
  width: 100%;
  font-family: Poppins-Medium;
}
aside button,
aside select {
  padding: 6px 12px;
  border: 1px solid #c6cbd4;
  border-radius: 999px;
  background: #f4f5f7;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
aside label {
  display: flex;
  align-items: center;
  gap: 4px;
}
aside ol {
  flex: 1;
  height: 64px;
  overflow-y: auto;
  margin: 0;
  overflow-wrap: anywhere;
}

@media (max-width: 600px) {
  #root {
    display: block;
  }
  main {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  aside {
    width: auto;
    max-height: none;
  }
}
