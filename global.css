@tailwind base;
@tailwind components;
@tailwind utilities;

/* To make a picture of a view, a browser finds the text's baseline with an image, which Tailwind would put on a line of its own. */
body > div > img {
  display: inline;
}
