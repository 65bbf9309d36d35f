.dev-panel,
.dev-problem {
  direction: ltr;
  background: #23282d;
  color: #e8eaed;
  font:
    12px/24px system-ui,
    sans-serif;
}

.dev-panel {
  flex: none;
  max-height: 25vh;
  overflow-y: auto;
}

.dev-problem {
  padding: 24px;
  font-size: 16px;
}

.dev-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  padding: 0 12px;
}

.dev-row > span {
  flex: 1;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.dev-panel :is(button, select) {
  padding: 0;
  border: 0;
  background: #23282d;
  color: #a8d8ff;
  font: inherit;
}

.dev-panel button {
  min-width: 24px;
  cursor: pointer;
}

.dev-panel select {
  min-height: 24px;
  margin-left: 6px;
}
