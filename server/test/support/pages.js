/** Loads an HTML page, following redirects. `form` makes it a form POST. */
export async function loadPage(url, form) {
  const response = await fetch(
    url,
    form && { method: 'POST', body: new URLSearchParams(form) },
  );
  const source = await response.text();
  const [, heading] = source.match(/<h1>(.*)<\/h1>/);
  return {
    status: response.status,
    headers: response.headers,
    source,
    heading,
  };
}
