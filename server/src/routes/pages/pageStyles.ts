export const PAGE_STYLES = `
  :root { color-scheme: dark; }
  * { box-sizing: border-box; }
  body { margin: 0; padding: clamp(16px, 6vw, 48px) clamp(12px, 4vw, 20px); background: #1a1a1a; color: #fff; font: 16px/1.6 'BIZ UDPGothic', system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 480px; margin: 0 auto; padding: 16px clamp(16px, 5vw, 28px) 28px; border-radius: 20px; background: #2a2a2a; }
  header { display: flex; align-items: center; justify-content: space-between; min-height: 44px; }
  h1 { margin: 8px 0 12px; font-size: 24px; line-height: 1.35; word-break: auto-phrase; }
  h2 { margin: 0; font-size: 16px; }
  p, ul { color: #aaa; text-wrap: pretty; word-break: auto-phrase; }
  strong { color: #fff; white-space: nowrap; }
  section { margin-top: 12px; padding: 16px; border-radius: 12px; background: #1a1a1a; }
  ul { margin: 4px 0 0; padding-left: 20px; font-size: 14px; }
  li { margin-top: 4px; }
  form + section { margin-top: 28px; }
  label { display: block; margin: 20px 0 8px; font-size: 14px; font-weight: 700; }
  input { width: 100%; padding: 12px 16px; border: 1px solid #888; border-radius: 12px; background: #333; color: inherit; font: inherit; font-size: 18px; }
  input::placeholder { color: #aaa; }
  input[aria-invalid] { border-color: #ff6b6b; outline-color: #ff6b6b; }
  :focus-visible { outline: 2px solid #81b0ff; outline-offset: 2px; }
  footer { margin-top: 24px; color: #aaa; font-size: 12px; text-align: center; }
  .brand { color: #81b0ff; font-weight: 700; }
  .progress { display: flex; gap: 4px; margin-bottom: 16px; }
  .progress span { flex: 1; height: 4px; border-radius: 2px; background: #444; }
  .progress .reached { background: #81b0ff; }
  .error { margin: 8px 0 0; color: #ff6b6b; font-size: 14px; }
  .button, .link { border: 0; font: inherit; text-align: center; text-decoration: none; cursor: pointer; }
  .button:active, .link:active { opacity: 0.7; }
  .button { display: block; width: 100%; margin: 24px 0 8px; padding: 14px; border-radius: 12px; background: #81b0ff; color: #14213a; font-size: 18px; font-weight: 700; }
  .destructive { background: #ff6b6b; color: #1a1a1a; }
  .link { display: block; min-width: 44px; margin: 0 auto; padding: 10px 0; background: none; color: #81b0ff; }
  header .link { margin: 0; }
`;
