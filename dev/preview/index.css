@font-face {
  font-family: Roboto;
  src: url('../../app/assets/fonts/Roboto-Regular.ttf');
}

body {
  margin: 0;
  background: #e9e9ee;
  color: #212121;
  font: 14px/1.4 Roboto, system-ui, sans-serif;
}

main {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 72px);
  padding: 24px 10px;
  border-radius: 40px;
  background: #17171a;
  box-shadow: 0 16px 48px #0003;
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 16px;
  background: #fff;
}

.sms {
  position: absolute;
  top: 34px;
  right: 20px;
  left: 20px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 6px 24px #0004;
  font: inherit;
  text-align: left;
  cursor: pointer;
  animation: show-sms 15s forwards;
}

@keyframes show-sms {
  0%,
  100% {
    opacity: 0;
    visibility: hidden;
  }
  2%,
  98% {
    opacity: 1;
    visibility: visible;
  }
}

small {
  display: block;
  color: #6b6b73;
  font-size: 11px;
}

.panel {
  box-sizing: border-box;
  width: 420px;
  height: min(892px, 100dvh - 24px);
  overflow-y: auto;
}

.panel h1 {
  margin: 8px 4px 12px;
  font-size: 20px;
}

.panel h2 {
  margin: 0 0 8px;
  font-size: 15px;
}

.panel h3 {
  margin: 12px 0 6px;
  font-size: 13px;
}

.panel p {
  margin: 8px 0;
  color: #6b6b73;
}

.panel pre {
  margin: 0;
  white-space: pre-wrap;
}

.panel section {
  margin-bottom: 8px;
  padding: 14px 16px;
  border-radius: 14px;
  background: #fff;
}

.panel label {
  display: flex;
  gap: 6px;
  align-items: center;
  accent-color: #db1640;
}

.panel button,
.panel select {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #f0f0f2;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.panel button:hover:enabled {
  background: #fff0f3;
}

.panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.drawer-toggle {
  display: none;
}

@media (max-width: 880px) {
  .phone-frame {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
  }

  .phone-frame iframe {
    border-radius: 0;
  }

  .panel {
    position: fixed;
    inset: 0 0 0 auto;
    display: none;
    width: min(420px, 100%);
    height: auto;
    padding: 8px 24px 8px 8px;
    background: #e9e9ee;
    box-shadow: 0 0 32px #0005;
  }

  .panel.open {
    display: block;
  }

  .drawer-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    z-index: 1;
    display: block;
    padding: 10px 1px;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #212121b0;
    color: #fff;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
}
