#panel {
  box-sizing: border-box;
  width: 330px;
  max-height: var(--frame-height);
  padding: 20px 24px 24px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#panel h2 {
  margin: 0;
  font-size: 18px;
}

#panel h3 {
  margin: 16px 0 8px;
  padding-top: 14px;
  border-top: 1px solid var(--line);
  font-size: 14px;
}

#panel p {
  margin: 2px 0 10px;
  color: var(--muted);
}

#panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 6px;
}

#panel :is(select, button) {
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#panel select {
  width: 160px;
}

#panel button {
  flex: auto;
  color: var(--accent);
  font-weight: 600;
}

#panel :is(.changed, button:enabled:hover) {
  border-color: var(--accent);
}

#panel button:disabled {
  color: var(--muted);
  cursor: default;
}

#panel :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
