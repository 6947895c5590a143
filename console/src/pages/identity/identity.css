.id-photo {
  display: block;
  width: 100%;
  max-height: 420px;
  object-fit: contain;
  border-radius: 12px;
  background: var(--raised);
}

.as-written {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.signed-in {
  display: grid;
  gap: 8px;
  margin-top: auto;
  overflow-wrap: anywhere;
}

.other-outcome {
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}
