:root {
  color-scheme: light dark;
  --page: light-dark(#e4e5de, #151a17);
  --card: light-dark(#ffffff, #1e2622);
  --inset: light-dark(#d6d8cf, #0e1210);
  --border: light-dark(#d0d2c8, #313d37);
  --text: light-dark(#161a16, #f1f5f2);
  --secondary-text: light-dark(#515750, #a7b3ae);
  --accent: #0d7a42;
  --bezel: #050706;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-height: 100vh;
  background: var(--page);
  color: var(--text);
  font: 13px/18px Inter-Regular;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: clamp(640px, 100vh - 40px, 844px);
  overflow: hidden;
  border-radius: 44px;
  background: var(--bezel);
  box-shadow:
    0 0 0 9px var(--bezel),
    0 0 0 11px #4a524e,
    0 30px 70px #0005;
}

.phone::after {
  content: '';
  position: absolute;
  inset: auto 128px 7px;
  height: 5px;
  border-radius: 3px;
  background: #8889;
  pointer-events: none;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside,
section,
header {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

aside {
  gap: 24px;
  width: 330px;
}

h1 {
  font: 28px/32px Inter-Bold;
  letter-spacing: -0.6px;
}

h2 {
  color: var(--secondary-text);
  font: 11px Inter-Bold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

p {
  color: var(--secondary-text);
}

strong {
  color: var(--text);
  font-family: Inter-SemiBold;
}

button {
  height: 38px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--card);
  color: inherit;
  font: 13px Inter-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

button:active {
  opacity: 0.72;
}

button:disabled {
  opacity: 0.42;
  cursor: default;
}

.primary {
  height: 44px;
  border: 0;
  background: var(--accent);
  color: white;
  font-size: 15px;
}

.notice {
  padding: 12px 14px;
  border-radius: 14px;
  background: #f59e0b26;
}

.row,
.choice {
  display: flex;
  gap: 8px;

  button {
    flex: auto;
  }
}

.choice {
  gap: 0;
  padding: 3px;
  border-radius: 99px;
  background: var(--inset);

  button {
    height: 32px;
  }

  [aria-pressed='false'] {
    border-color: transparent;
    background: none;
    color: var(--secondary-text);
  }
}

.notification {
  display: flex;
  align-items: center;
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);

  .cover,
  button {
    display: grid;
    flex: none;
    place-items: center;
  }

  .cover,
  img {
    width: 44px;
    height: 44px;
    border-radius: 10px;
    background: var(--inset);
    color: var(--secondary-text);
  }

  .titles {
    flex: 1;
    min-width: 0;
    margin-left: 10px;
  }

  .titles > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  button {
    width: 34px;
    padding: 0;
    border: 0;
  }
}

@media (max-width: 800px) {
  body {
    flex-direction: column;
    padding: 20px 0;
  }
}

@media (max-width: 500px) {
  body {
    padding: 0;
  }

  .phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }

  .phone::after,
  aside {
    display: none;
  }
}
