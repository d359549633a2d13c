/* Colours and `--font-size` are variables that the app sets from its theme. */
@import './code.css';
@import './annotations.css';
@import './cards.css';
