.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.wrap {
  flex-wrap: wrap;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.muted {
  color: var(--muted);
  font-size: 13px;
}
.code {
  font: 24px/34px var(--extrabold);
  letter-spacing: 0.12em;
}
.icon::before {
  display: block;
  content: attr(data-glyph);
  font: 16px/1 Feather;
}

.success {
  background: var(--successTint);
  color: var(--success);
}
.danger {
  background: var(--dangerTint);
  color: var(--danger);
}
.accent {
  background: var(--accentTint);
  color: var(--accent);
}
.info {
  background: var(--infoTint);
  color: var(--info);
}
.neutral {
  background: var(--neutralTint);
  color: var(--neutral);
}
.chip {
  padding: 3px 10px;
  border-radius: 12px;
  font: 12px/16px var(--semibold);
  white-space: nowrap;
}
.tile {
  padding: 8px;
  border-radius: 10px;
}
.banner {
  padding: 12px 16px;
  border-radius: 12px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 10px #14213d0f;
}
.card.rows {
  gap: 0;
}
.rows > li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--divider);
}
.empty {
  display: grid;
  gap: 8px;
  justify-items: center;
  margin: auto;
  padding: 16px 0 32px;
  text-align: center;
}
.empty .icon::before {
  font-size: 24px;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-rendering: inherit;
  word-spacing: inherit;
  cursor: pointer;
}
button:enabled:active {
  opacity: 0.7;
}
button:disabled {
  cursor: default;
}
button[aria-busy='true'] {
  cursor: progress;
  animation: busy 0.5s 0.2s infinite alternate;
}
@keyframes busy {
  to {
    opacity: 0.5;
  }
}
.button,
.link,
.copyable {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}
.button {
  flex: none;
  justify-content: center;
  height: 38px;
  padding: 0 12px;
  border: 1px solid var(--fieldEdge);
  border-radius: 12px;
  font: 13px var(--semibold);
  white-space: nowrap;
}
.button:enabled:hover {
  background: var(--neutralTint);
}
.button:disabled {
  border-color: var(--divider);
  color: var(--fieldEdge);
}
.button.primary,
.button.primary:enabled:hover {
  border-color: transparent;
  background: var(--primary);
  color: var(--onPrimary);
}
.link {
  color: var(--accent);
  font: 13px/24px var(--semibold);
}
.link:hover {
  text-decoration: underline;
}
.copyable {
  min-height: 24px;
  cursor: copy;
}
.copyable .icon::before {
  color: var(--accent);
  font-size: 14px;
}

.choice {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--neutralTint);
}
.option {
  flex: auto;
  height: 34px;
  padding: 0 8px;
  border-radius: 9px;
  color: var(--muted);
  font: 13px var(--semibold);
  white-space: nowrap;
}
.option:hover {
  color: var(--text);
}
.option[aria-pressed='true'] {
  background: var(--ownBubble);
  color: var(--onNight);
}

.field-form {
  display: flex;
  align-items: end;
  gap: 8px;
}
.field-form input {
  display: block;
  width: 100%;
  height: 38px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--fieldEdge);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}
.field-form .button {
  min-width: 88px;
}
