.switches {
  position: fixed;
  top: 0;
  right: 0;
  padding: 0 6px;
  background: #ffc56b;
  color: black;
  color-scheme: light;
  font: 11px system-ui;
}

.switches > :not(summary) {
  display: flex;
  align-items: center;
  margin: 8px 0;
}
