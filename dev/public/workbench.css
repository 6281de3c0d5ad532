.workbench {
  flex: 1;
  display: flex;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: var(--surfaceRaised);
  color: var(--textPrimary);
  color-scheme: dark;
  accent-color: var(--accent);
  font:
    14px/1.5 system-ui,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    border: 0;
    border-radius: 40px;
  }
  aside {
    display: grid;
    gap: 16px;
    width: 340px;
    max-height: 96vh;
    overflow: auto;
    overflow-wrap: anywhere;
  }
  section {
    display: grid;
    gap: 8px;
    justify-items: start;
  }
  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    align-items: center;
  }
  h1,
  h2,
  p,
  input {
    margin: 0;
  }
  h1 {
    font-size: 22px;
  }
  h2 {
    font-size: 12px;
    letter-spacing: 0.7px;
    text-transform: uppercase;
  }
  h2,
  .note {
    color: var(--textSecondary);
  }
  button,
  select {
    padding: 4px 10px;
    border: 2px solid var(--accent);
    border-radius: 4px;
    background: var(--surfaceRaised);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  select {
    border: 1px solid var(--outline);
  }
  button:active {
    opacity: 0.6;
  }
}
