/* The two sections take the grid columns on either side of the phone. */
#panel {
  display: contents;
}

#controls,
#home-screen {
  grid-row: 1;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: min(372px, 100% - 16px);
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
}

#controls {
  grid-column: 1;
  justify-self: end;
  gap: 12px;
}

#home-screen {
  grid-column: 3;
  gap: 20px;
  padding: 20px 14px 14px;
  border-radius: 36px;
  background: linear-gradient(160deg, #3d4c68, #171a24);
}
