.picker-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}
.picker {
  width: 260px;
  padding: 20px 20px 8px;
  border-radius: 18px;
  background: white;
  font:
    700 18px system-ui,
    sans-serif;
}
.picker input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  margin: 16px 0 8px;
  padding: 0 12px;
  border: 1px solid gray;
  border-radius: 12px;
  font:
    16px system-ui,
    sans-serif;
}
.picker-actions {
  display: flex;
  justify-content: flex-end;
}
.picker button {
  min-width: 64px;
  height: 48px;
  border: 0;
  background: none;
  color: #c8440b;
  font:
    700 15px system-ui,
    sans-serif;
  cursor: pointer;
}
