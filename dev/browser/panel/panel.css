.panel {
  --target: 32px;
  display: grid;
  flex: 0 1 680px;
  grid-template-columns: 1fr 1fr;
  align-content: start;
  gap: 12px;
  box-sizing: border-box;
  height: min(916px, 100vh);
  padding: 16px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel header {
  display: flex;
  grid-column: 1 / -1;
  align-items: baseline;
  justify-content: space-between;
  padding: 0 4px;
}

.panel h1 {
  font-size: 20px;
  font-weight: 500;
}

.panel-column,
.panel section {
  display: grid;
  align-content: start;
  gap: 12px;
}

.panel section {
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: light-dark(#ffffff, #252738);
}

.panel h2 {
  color: var(--accent);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel-time {
  margin-right: 4px;
  font-size: 24px;
  font-weight: 400;
}

.panel button.main {
  min-height: 40px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 14px;
}

.panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .actions button {
  flex: auto;
}

.panel .field,
.pending li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--target);
}

.panel select {
  max-width: 180px;
  height: 28px;
  padding: 0 6px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

.panel [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--on-accent) 8px, transparent 9px) left / 24px no-repeat #8a8ba0;
  cursor: pointer;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.pending {
  max-height: 150px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.pending li {
  border-top: 1px solid var(--line);
}

.pending small {
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--fill);
}

.pending [data-serious='true'] {
  background: light-dark(#ffe2b3, #4f3305);
}
