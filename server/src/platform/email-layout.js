import Mustache from 'mustache';

const LAYOUT = `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:24px 12px;background:#F0FDF4;font-family:-apple-system,Segoe UI,Roboto,Arial,sans-serif;color:#171717">
<div style="max-width:560px;margin:auto;background:#FFFFFF;border:1px solid #E2E8F0;border-radius:18px;overflow:hidden;word-break:break-word">
<div style="padding:20px 24px;background:#0B7954;color:#FFFFFF;font-size:20px;font-weight:700">{{sender}}</div>
<div style="padding:8px 24px 24px;font-size:16px;line-height:24px">
{{#paragraphs}}<p style="white-space:pre-line">{{.}}</p>{{/paragraphs}}
{{#action}}<a href="{{url}}" style="display:inline-block;padding:12px 24px;border-radius:14px;background:#0B7954;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{label}}</a>{{/action}}
</div></div>
<p style="max-width:560px;margin:16px auto;text-align:center;font-size:12px;line-height:18px;color:#546D7A">{{footer}}
{{#footerLink}}<br><a href="{{url}}" style="color:#546D7A">{{label}}</a>{{/footerLink}}</p>
</body></html>`;

const spellOut = (link) => link && `${link.label}: ${link.url}`;

/**
 * Both forms of an email. `action` (a button) and `footerLink` are
 * `{label, url}`, and everything given is treated as plain text.
 */
export function layOutEmail({ sender, body, action, footer, footerLink }) {
  const paragraphs = body.split(/\n{2,}/);
  const parts = [body, spellOut(action), footer, spellOut(footerLink)];

  return {
    text: parts.filter(Boolean).join('\n\n'),
    html: Mustache.render(LAYOUT, {
      sender,
      paragraphs,
      action,
      footer,
      footerLink,
    }),
  };
}
