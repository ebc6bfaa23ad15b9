/* The phone's frame and its own screens. Nothing here styles the app. */

.workbench {
  position: fixed;
  inset: 0;
  display: flex;
}

.frame,
.screen,
#app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.screen {
  overflow: clip;
  isolation: isolate;
}

#app {
  z-index: 0;
}

#app[data-locked='true'] {
  visibility: hidden;
}

.workbench[data-wide='true'] {
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: 0 12px;
  color-scheme: light dark;
  background: light-dark(#eceaf2, #1a1b26);
}

[data-wide='true'] > .frame {
  flex: none;
  width: 390px;
  height: min(874px, 100vh - 42px);
  padding: 0 10px 10px;
  border-radius: 38px;
  background: #07080d;
  box-shadow:
    0 0 0 2px #4a4c5c,
    0 18px 40px #0b0d2440;
}

[data-wide='true'] .screen {
  border-radius: 16px 16px 28px 28px;
}

.system {
  --text: light-dark(#1b1b26, #e7e6f3);
  --quiet: light-dark(#5a5a6c, #b0b1c6);
  --fill: light-dark(#eeeef8, #363950);
  --line: light-dark(#dcdbe8, #474a63);
  --accent: light-dark(#3f48a8, #bcc2ff);
  --on-accent: light-dark(#ffffff, #1b2170);
  color: var(--text);
  font:
    14px/1.35 Figtree_400Regular,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.system :where(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.system .quiet {
  color: var(--quiet);
}

.system button {
  min-height: var(--target);
  padding: 0 6px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.system :is(button, h2, strong) {
  font-family: Figtree_600SemiBold, system-ui, sans-serif;
  font-synthesis: none;
}

.system button:enabled:hover {
  filter: brightness(0.95);
}

.system button:enabled:active {
  filter: brightness(0.85);
}

.system button:disabled {
  opacity: 0.45;
  cursor: default;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 0 24px;
  color-scheme: dark;
  line-height: 30px;
}

.lock-screen {
  --target: 48px;
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 48px max(16px, 50% - 220px) 24px;
  color-scheme: dark;
  background: #14162b;
  font-size: 15px;
  text-align: center;
}

.lock-time {
  font-size: 56px;
  font-weight: 300;
  line-height: 1.2;
}

.lock-list {
  flex: 1;
  overflow-y: auto;
}

.notifications {
  display: grid;
  gap: 8px;
}

.notifications li {
  border-radius: 14px;
  background: var(--fill);
}

.system .notification {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 10px 14px;
  border-radius: 14px;
  color: var(--text);
  font-family: inherit;
  text-align: start;
  overflow-wrap: anywhere;
}

.notification small {
  color: var(--quiet);
}

.notification-actions {
  display: flex;
  border-top: 1px solid var(--line);
}

.system .notification-actions button {
  flex: 1;
  border-radius: 14px;
}
