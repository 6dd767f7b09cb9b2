.marker,
.body,
.disc,
.ring,
.count,
.badge {
  display: flex;
  align-items: center;
  justify-content: center;
  flex: none;
  box-sizing: border-box;
  border-radius: 50%;
}

.marker:focus-visible {
  outline: 3px solid var(--placeLabel);
}

.marker.leaflet-interactive:active > * {
  filter: brightness(0.88);
}

.disc {
  position: relative;
  width: 30px;
  height: 30px;
  border: 2px solid #fff;
  background: var(--typeColor);
  background-clip: padding-box;
  box-shadow: 0 1px 4px rgb(10 25 35 / 40%);
  fill: #fff;
}

.disc > svg {
  width: 66%;
}

.disc.anchorage {
  --typeColor: var(--anchorage);
}

.disc.marina {
  --typeColor: var(--marina);
}

.disc.port {
  --typeColor: var(--port);
}

.disc.neutral {
  --typeColor: var(--neutral);
}

.disc.pending {
  background: #fff;
  outline: 1.5px dashed var(--typeColor);
  outline-offset: -3.5px;
  fill: var(--typeColor);
}

.badge {
  position: absolute;
  top: -8px;
  right: -9px;
  z-index: 1;
  width: 17px;
  height: 17px;
  border: 1.5px solid #fff;
  color: #fff;
  fill: #fff;
  font-size: 11px;
  line-height: 1;
}

.badge.warning {
  background: var(--warningBadge);
}

.badge.queued {
  background: var(--pendingBadge);
}

.badge svg {
  width: 12px;
}

.leader {
  position: absolute;
  top: 50%;
  left: 50%;
  height: 1.5px;
  background: var(--placeLabel);
  opacity: 0.55;
  transform-origin: 0 50%;
}

.raised .body {
  position: relative;
  filter: drop-shadow(0 2px 3px rgb(10 25 35 / 40%));
  transform-origin: 50% 53px;
}

.raised .disc {
  width: 44px;
  height: 44px;
  border-width: 3px;
  box-shadow: none;
}

.raised .badge {
  top: -6px;
  right: -7px;
}

/* A square turned by 45°, whose lower corner is RAISED_PIN_OFFSET below the centre of the disc. */
.tail {
  position: absolute;
  top: 33px;
  left: 13.5px;
  width: 17px;
  height: 17px;
  border-radius: 2px;
  background: #fff;
  transform: rotate(45deg);
}

@media (prefers-reduced-motion: no-preference) {
  .raised[aria-current] .body {
    animation: raise 180ms cubic-bezier(0.3, 1.4, 0.6, 1);
  }
}

@keyframes raise {
  from {
    transform: scale(0.55);
  }
}

.ring {
  width: var(--size);
  height: var(--size);
  padding: 3.5px;
  box-shadow:
    0 0 0 1.5px #fff,
    0 1px 5px 1px rgb(10 25 35 / 35%);
}

.count {
  width: 100%;
  height: 100%;
  background: #fff;
  color: var(--clusterText);
  font-size: 13.5px;
  line-height: 1;
}

.boat {
  background: var(--boatHalo);
}

.boat svg {
  fill: var(--boat);
  stroke: #fff;
  stroke-width: 2.5;
  stroke-linejoin: round;
  filter: drop-shadow(0 1px 2px rgb(10 25 35 / 45%));
}

.accuracy {
  fill: var(--boatHalo);
  fill-opacity: 0.6;
  stroke: var(--boatHalo);
  stroke-width: 2;
}
