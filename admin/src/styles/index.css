@import './base.css';
@import './layout.css';
@import './controls.css';
@import './content.css';
@import './table.css';
@import './overlays.css';
