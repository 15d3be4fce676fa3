import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup ? value.text : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except other `html` results. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

/** A whole document as a string. `stylesheet` is trusted and not escaped. */
export function renderDocument({ language, title, stylesheet, body }) {
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Markup(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}
