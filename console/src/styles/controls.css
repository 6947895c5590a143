.button {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
  transition: transform 80ms;
}
.button:hover {
  border-color: var(--subtleText);
}
.button:active {
  transform: scale(0.97);
}
.button:disabled,
.button[aria-disabled] {
  opacity: 0.55;
  cursor: default;
  transform: none;
}
.button[aria-disabled] {
  cursor: progress;
}
.button.primary {
  border-color: transparent;
  background: linear-gradient(135deg, var(--actionFill), var(--actionFillEnd)) border-box;
  color: var(--onAction);
  font-weight: 600;
}
.button.primary:hover {
  filter: brightness(1.08);
}
.button.danger {
  border-color: transparent;
  background: var(--lossTint);
  color: var(--loss);
  font-weight: 600;
}
.button.quiet {
  padding: 0 8px;
  border-color: transparent;
  background: none;
  color: var(--action);
}
.button.quiet:hover {
  background: var(--actionTint);
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  min-width: 0;
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--field);
  color: var(--text);
  font: inherit;
  outline-offset: -1px;
}
::placeholder {
  color: var(--subtleText);
}
textarea {
  resize: vertical;
}
input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--actionFill);
  vertical-align: middle;
}
.field input[type='file'] {
  padding: 16px;
  border-style: dashed;
  border-color: var(--subtleText);
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--actionTint);
  color: var(--action);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.field {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.field > label {
  margin-bottom: 4px;
  font-size: 0.8125rem;
  font-weight: 500;
}
.field p {
  margin-top: 4px;
  font-size: 0.8125rem;
}
.field :is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--loss);
  outline-color: var(--loss);
}
.checkbox,
.filter {
  display: flex;
  align-items: center;
  gap: 8px;
}
.filter {
  margin-left: 4px;
  color: var(--subtleText);
}

.progress {
  display: grid;
  gap: 6px;
  color: var(--subtleText);
}
.progress progress {
  width: 100%;
  accent-color: var(--actionFill);
}

.choices {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}
.choices legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 500;
}
.stats .button {
  margin-top: 8px;
}
