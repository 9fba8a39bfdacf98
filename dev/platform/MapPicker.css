.map {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}
.map[role='button'] {
  cursor: crosshair;
}
.map:focus:not(:focus-visible) {
  outline: none;
}
.map-land {
  fill: #eceae4;
}
.map-park {
  fill: #cfe8cf;
}
.map-water {
  fill: #b5d9f0;
}
.map-street {
  fill: none;
  stroke: white;
  stroke-width: 4;
}
.map-road {
  fill: none;
  stroke: #fbdf9d;
  stroke-width: 8;
}
.map-radius {
  fill: #c8440b;
  fill-opacity: 0.12;
  stroke: #c8440b;
  stroke-width: 1.5;
}
.map-pin {
  fill: #c8440b;
  stroke: white;
  stroke-width: 1.5;
}
.map-pin-center {
  fill: white;
}
