input[type='radio'] {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
input[type='radio'],
label[for] {
  cursor: pointer;
}
.stranger {
  padding-left: 30px;
}

.steps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.step {
  display: grid;
  justify-items: center;
  padding: 12px 4px 10px;
  border: 1px solid var(--divider);
  border-radius: 12px;
}
.step:enabled:hover {
  border-color: var(--accent);
}
.step .icon {
  margin-bottom: 6px;
  padding: 10px;
  border-radius: 12px;
  background: var(--accentTint);
  color: var(--accent);
}
.step:disabled,
.step:disabled .icon {
  color: var(--muted);
}
.step:disabled .icon {
  background: var(--neutralTint);
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--neutralTint);
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--primary);
}
::-moz-progress-bar {
  background: var(--primary);
}

.thread {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
}
.bubble {
  max-width: 82%;
  padding: 8px 12px;
  border-radius: 14px;
  white-space: pre-wrap;
}
.bubble.customer {
  align-self: start;
  border-bottom-left-radius: 4px;
  background: var(--neutralTint);
}
.bubble.agent {
  align-self: end;
  border-bottom-right-radius: 4px;
  background: var(--infoTint);
}
.bubble img {
  max-width: 100%;
  height: 96px;
  margin: 6px 6px 0 0;
  border-radius: 8px;
  object-fit: cover;
}

.settings {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px 20px;
}
