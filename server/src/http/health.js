export async function healthRoutes(app, { pool }) {
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
