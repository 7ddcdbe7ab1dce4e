:has(> .suggestions) {
  position: relative;
}
.suggestions {
  position: absolute;
  top: 100%;
  z-index: 2;
  width: max-content;
  min-width: 100%;
  max-width: min(400px, 90vw);
  padding: 4px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--group);
  list-style: none;
}
.suggestions li {
  padding: 6px 8px;
  border-radius: 4px;
  cursor: pointer;
}
.suggestions bdi:first-child {
  margin-right: 4px;
  font-weight: 600;
}
.suggestions li:hover {
  background: var(--accentTint);
}
.suggestions li[aria-selected='true'] {
  background: var(--accent);
  color: var(--onAccent);
}
