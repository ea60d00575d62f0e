body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: #fff;
  color: #1a1a2e;
}
body .ql-toolbar.ql-snow {
  display: flex;
  flex-wrap: wrap;
  padding: 0;
  border: 0;
  border-bottom: 1px solid #e0e6f0;
}
body .ql-toolbar.ql-snow .ql-formats {
  display: contents;
}
body .ql-toolbar.ql-snow button {
  width: 44px;
  height: 44px;
  padding: 12px;
}
body .ql-container.ql-snow {
  flex: 1;
  min-height: 0;
  border: 0;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
body .ql-editor > * {
  margin-bottom: 8px;
}
