.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 48px);
  padding: 16px;
  background: var(--desk);

  iframe {
    flex: none;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100%);
    padding: 16px 0;
    border: 0;
    border-radius: 36px;
    background: var(--ground);
    box-shadow: var(--shadow);
  }
  aside {
    width: 320px;
    max-height: 100%;
    overflow: auto;
  }
  h1,
  h2 {
    margin: 20px 0 6px;
    font: 14px Inter-SemiBold;
  }
  h1 {
    font-size: 20px;
  }
  a {
    color: var(--accent);
  }
  form,
  label {
    display: flex;
    align-items: center;
  }
  button,
  input {
    margin: 3px 6px 3px 0;
    padding: 7px 12px;
    border: 1px solid var(--line);
    border-radius: 8px;
    font: 14px Inter-Medium;
    color: inherit;
    background: var(--raised);
  }
  form input {
    flex: 1;
    min-width: 0;
  }
  button {
    cursor: pointer;
  }
  pre {
    margin: 0;
    font-size: 12px;
  }
}
