/* The colour variables are the app's own; main.tsx sets them. */
:root {
  color-scheme: light dark;
  --regular: PlusJakartaSans-Regular, sans-serif;
  --semibold: PlusJakartaSans-SemiBold, sans-serif;
  --extrabold: PlusJakartaSans-ExtraBold, sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  scrollbar-width: thin;
}
body {
  display: grid;
  grid-template: minmax(0, 1fr) / auto minmax(780px, 1fr);
  height: 100vh;
  background: var(--background);
  color: var(--text);
  font: 14px/20px var(--regular);
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  word-spacing: 0.06em;
}
h1 {
  font: 18px/24px var(--extrabold);
}
h2 {
  font: 16px/22px var(--semibold);
}
h3,
.strong {
  font: 14px/20px var(--semibold);
}
li {
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}

.stage {
  overflow: clip;
  display: grid;
  place-items: center;
  padding: 0 clamp(20px, 16vw - 185px, 180px);
  background: linear-gradient(160deg, var(--dusk), var(--night) 70%);
}
.stage iframe {
  box-sizing: content-box;
  width: clamp(360px, 46vh, 390px);
  height: min(844px, 100vh - 48px);
  border: 9px solid #05070b;
  border-radius: 38px;
  /* Covers the jagged edge that clipping leaves on the screen's corners. */
  outline: 2px solid #05070b;
  outline-offset: -10px;
  box-shadow: 0 0 0 2px #566180, 0 24px 60px var(--scrim);
}

#console {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) clamp(260px, 21vw, 400px);
}
.top {
  grid-column: 1 / -1;
  height: 64px;
  padding: 0 20px;
  border-bottom: 1px solid var(--divider);
  background: var(--card);
}
.row.clock {
  gap: 8px;
}
.clock .face {
  margin-right: 8px;
  text-align: right;
  white-space: nowrap;
}
.clock time {
  font: 16px/22px var(--semibold);
}
#time-picker {
  inset: 60px 20px auto auto;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  box-shadow: 0 12px 32px #080c1430;
}

main {
  display: flex;
  flex-direction: column;
}
main > .banner {
  margin: 12px 20px 0;
}
main > .failure {
  margin-bottom: 12px;
}
.hero {
  min-height: 104px;
  flex: none;
  margin: 16px 20px 0;
  padding: 12px 20px;
  border-radius: 16px;
  background: linear-gradient(120deg, var(--night), var(--dusk));
  color: var(--onNight);
  color-scheme: dark;
}
.hero h2 {
  font: 24px/32px var(--extrabold);
}
.hero p {
  color: var(--onNightMuted);
  font-size: 13px;
}
.hero .code {
  font-size: 32px;
}
.hero .button.primary {
  height: 52px;
  padding: 0 20px;
  font-size: 16px;
}

.tabs {
  display: flex;
  flex: none;
  gap: clamp(14px, 1.6vw, 28px);
  margin: 4px 20px 0;
  border-bottom: 1px solid var(--divider);
}
.tabs button {
  position: relative;
  height: 44px;
  color: var(--muted);
  font-family: var(--semibold);
  white-space: nowrap;
}
.tabs button:hover,
.tabs [aria-current='true'] {
  color: var(--text);
}
.tabs [aria-current='true'] {
  box-shadow: inset 0 -3px var(--primary);
}
.tabs .count {
  position: absolute;
  top: 3px;
  right: -15px;
  min-width: 16px;
  border-radius: 8px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 11px;
  line-height: 16px;
}
.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px 20px;
  overflow-y: auto;
}

.messages {
  display: grid;
  grid-template-rows: repeat(2, minmax(0, 1fr));
  border-left: 1px solid var(--divider);
  background: var(--card);
}
.messages section {
  display: flex;
  flex-direction: column;
}
.messages section + section {
  border-top: 1px solid var(--divider);
}
.messages h2 {
  padding: 16px 16px 12px;
}
.feed {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 0 16px 16px;
  overflow-y: auto;
  outline-offset: -2px;
}
.feed article {
  display: grid;
  gap: 2px;
  justify-items: start;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  font-size: 13px;
  animation: arrive 2s;
}
@keyframes arrive {
  from {
    background: var(--accentTint);
  }
}
@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}
