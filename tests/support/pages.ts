/** A page with the usual faults. It has no meta description; put one before `</head>` to mend that. */
export const SLOPPY_HTML = `<!doctype html>
<html>
<head>
  <title>Home</title>
  <meta property="og:title" content="Miller's Bakery">
  <link rel="stylesheet" href="/style.css">
  <script src="/app.js"></script>
</head>
<body>
  <h1>Welcome</h1>
  <h1>Miller's Bakery</h1>
  <p>We bake sourdough bread every morning. Our sourdough bread is made from flour, water and salt.</p>
  <h4>Opening hours</h4>
  <p class="note">Come by from Tuesday to Saturday for sourdough bread, rolls and cakes.</p>
  <div class="banner"><img src="/loaf.jpg"><img src="/oven.jpg"><img src="/shop.jpg"></div>
  <a href="/about">About us</a> <a href="/old-menu">Menu</a>
  <form><input type="email"></form>
</body>
</html>`

export const SLOPPY_CSS = `.banner {\n    width: 960px;\n}\n\n.note {\n    font-size: 10px;\n}\n\n`.repeat(30)
export const SLOPPY_JS = `function greet(name) {\n    // Say hello\n    return 'Hello ' + name\n}\n\n`.repeat(30)

const STEPS = {
  'Feed the starter':
    'Good sourdough bread begins the evening before. Stir equal weights of flour and warm water into a spoonful of ' +
    'ripe starter, cover the jar loosely and leave it on the counter. By morning it should have doubled, smell ' +
    'pleasantly of yoghurt and be full of bubbles. If it is sluggish, give it another meal and wait a few hours, ' +
    'because nothing later in the day can make up for a weak culture.',
  'Mix and fold':
    'Sourdough bread needs time more than muscle. Combine everything in a wide bowl until no dry patches remain, ' +
    'then rest the mixture for half an hour before adding salt. Over the next three hours, lift one side with a wet ' +
    'hand, stretch it upwards and lay it across the middle. Turn the bowl and repeat. You will feel it change from ' +
    'a shaggy paste into something smooth, elastic and alive.',
  'Shape and chill':
    'A cold night gives sourdough bread its depth. Tip the risen dough onto a bare table, draw the edges together ' +
    'and drag the ball gently towards you so that its skin tightens. Set it seam side up in a basket lined with a ' +
    'dusted cloth. Twelve hours in the fridge will slow the yeast, sharpen the flavour and leave a firm surface ' +
    'that is far easier to score with a blade.',
  'Bake and cool':
    'Steam lets sourdough bread open fully. Heat an iron pot as high as your oven allows, lower the loaf inside and ' +
    'put the lid on for twenty minutes. Uncover it and carry on until the crust is the colour of a chestnut. Then ' +
    'comes the hardest part: leave it on a rack for at least an hour, listening to it crackle, since the crumb is ' +
    'still setting and would turn gummy under an early knife.',
}

/** A page that passes every check. */
export const goodHtml = (origin: string): string => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>How to bake sourdough bread at home, step by step</title>
  <meta name="description" content="Bake sourdough bread with an open crumb and a crisp crust: four steps from starter to cooling rack.">
  <meta property="og:title" content="How to bake sourdough bread">
  <meta property="og:description" content="Four steps from starter to cooling rack.">
  <meta property="og:image" content="${origin}/loaf.webp">
  <link rel="canonical" href="${origin}/">
  <link rel="icon" href="/icon.svg">
  <link rel="manifest" href="/manifest.json">
  <link rel="stylesheet" href="/style.css">
  <script src="/app.js" defer></script>
  <script type="application/ld+json">{"@context":"https://schema.org","@type":"Recipe","name":"Sourdough bread"}</script>
</head>
<body>
  <header><nav><a href="/about">About us</a></nav></header>
  <main>
    <h1>How to bake sourdough bread</h1>
    <p>This is the method that we teach at our weekend classes.</p>
    <img src="/loaf.webp" alt="A round loaf on a rack" width="600" height="400">
    ${Object.entries(STEPS)
      .map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`)
      .join('\n    ')}
  </main>
  <footer><form><label>Email <input type="email"></label><button>Subscribe</button></form></footer>
</body>
</html>`

export const GOOD_CSS =
  '@font-face{font-family:Body;src:url(/body.woff2);font-display:swap}body{font-size:16px}img{max-width:100%}' +
  Array.from({ length: 80 }, (_, step) => `.gap-${step}{gap:${step}px}`).join('')
export const GOOD_JS = `navigator.serviceWorker.register("/sw.js");window.steps=[${Array.from({ length: 400 }, (_, step) => step)}]`
