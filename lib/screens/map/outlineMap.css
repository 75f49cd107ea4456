.leaflet-container .leaflet-popup-content-wrapper,
.leaflet-container .leaflet-popup-tip {
  background: var(--tone-card);
}

.leaflet-container .leaflet-bar.leaflet-control {
  border: 1px solid var(--tone-edge);
}

.leaflet-container .leaflet-bar.leaflet-control a {
  width: 44px;
  height: 44px;
  line-height: 44px;
  background: var(--tone-card);
  color: var(--tone-emphasis);
}
