// A browser's gestures need no root, which keeps the library out of the first screen's code.
export { Fragment as GestureRoot } from 'react';
