@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's defaults, for the elements that a browser draws without it. */
@layer base {
  .box {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    text-align: left;
  }
  .text {
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  .glyph {
    width: 1em;
    height: 1em;
    flex-shrink: 0;
    font-family: material;
    line-height: 1;
    user-select: none;
  }
}
