import { Eta } from 'eta';
import QRCode from 'qrcode';

export interface Slip {
  displayName: string;
  username: string;
  link: string;
}

export interface Sheet {
  serverName: string;
  baseUrl: string;
  expiresAt: number;
  slips: Slip[];
}

/** Four slips to a page, on Letter and A4 alike. */
const TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Invitations to <%= it.serverName %></title>
<style>
  @page { margin: 12mm }
  body { max-width: 186mm; margin: 0 auto; font: 10pt/1.25 system-ui, sans-serif; color: #000; background: #fff }
  article { display: flex; align-items: center; gap: 4mm; box-sizing: border-box; min-height: 60mm; padding: 3mm 0; border-bottom: 1px dashed #666; break-inside: avoid; overflow-wrap: anywhere }
  svg { flex: none; width: 50mm; height: 50mm }
  article > div { flex: 1 }
  h2 { margin: 0; font-size: 15pt }
  p { margin: 1mm 0 }
  .steps { display: grid; grid-template-columns: 1fr 1fr; gap: 4mm; margin: 3mm 0 }
  ol { margin: 0; padding-left: 5mm }
  .server { font-size: 9pt }
</style>
<% for (const slip of it.slips) { %>
<article>
  <%~ slip.qrCode %>
  <div>
    <h2><%= slip.displayName %></h2>
    <p>Username / <span lang="es">Usuario</span>: <b><%= slip.username %></b></p>
    <div class="steps">
      <ol>
        <li>Scan this code with your phone’s camera.</li>
        <li>Open the link and choose a password.</li>
        <li>It works once, before <%= it.en %>. Do not share it.</li>
      </ol>
      <ol lang="es">
        <li>Escanee este código con la cámara de su teléfono.</li>
        <li>Abra el enlace y elija una contraseña.</li>
        <li>Sirve una vez, antes del <%= it.es %>. No lo comparta.</li>
      </ol>
    </div>
    <p class="server"><%= it.serverName %> · <%= it.baseUrl %></p>
  </div>
</article>
<% } %>
</html>
`;

/** A page to print and cut up, which needs no other file. */
export async function renderSlipSheet(sheet: Sheet): Promise<string> {
  const slips = await Promise.all(
    sheet.slips.map(async (slip) => ({
      ...slip,
      qrCode: await QRCode.toString(slip.link, { type: 'svg' }),
    })),
  );
  const formatExpiryDay = (language: string): string =>
    new Date(sheet.expiresAt).toLocaleDateString(language, { dateStyle: 'long' });
  return new Eta().renderString(TEMPLATE, {
    ...sheet,
    slips,
    en: formatExpiryDay('en'),
    es: formatExpiryDay('es'),
  });
}
