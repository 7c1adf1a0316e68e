html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
.preview {
  flex: 1;
  display: flex;
  min-height: 0;
}
.phone {
  flex: 1;
  display: flex;
  min-width: 0;
  position: relative;
  overflow: clip;
}
.panel {
  display: none;
}

@media (min-width: 720px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #e4e8e1;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid #101411;
    border-radius: 32px;
  }
  .panel {
    display: grid;
    gap: 12px;
    width: 250px;
    max-height: calc(100% - 32px);
    overflow: auto;
    color: #171c18;
    font:
      13px system-ui,
      sans-serif;
  }
  .panel h1 {
    margin: 0;
    font-size: 17px;
  }
  .panel fieldset {
    display: grid;
    gap: 8px;
    min-width: 0;
    margin: 0;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: #fff;
  }
  .panel legend {
    float: left;
    padding: 0;
    font-weight: 600;
  }
  .panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  .panel output {
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}
