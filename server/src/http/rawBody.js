/** Leaves request bodies in `scope` as Buffers, whatever their content type. */
export function disableBodyParsing(scope) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (request, body) => body,
  );
}
