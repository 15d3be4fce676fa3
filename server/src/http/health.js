export async function healthRoutes(app, { pool }) {
  const options = { config: { rateLimit: false }, logLevel: 'warn' };
  app.get('/health', options, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
