/* react-native-web's default font stack skips the system font on Linux. */
body * {
  font-family: system-ui, sans-serif !important;
  scrollbar-width: thin;
  scrollbar-color: #8590a2 transparent;
}

/* This blue has a contrast of 3:1 in both themes. `:where` lets a component's own style win. */
:where(:focus-visible) {
  outline: 2px solid #557df0;
  outline-offset: 1px;
}

[tabindex="-1"] {
  outline: none;
}

@media (hover: hover) {
  :is(button, [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]):hover {
    filter: brightness(0.96);
  }
}

/* An inactive tab is only covered, which would leave its controls in the tab order. */
[aria-hidden="true"]:has([tabindex="0"]) {
  visibility: hidden;
}
