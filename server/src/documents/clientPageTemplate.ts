import Handlebars from 'handlebars';
import type { DocumentView } from './documentView';

interface ClientPage extends DocumentView {
  link: string;
  notice: string | undefined;
  canAnswer: boolean;
}

export const renderClientPage = Handlebars.compile<ClientPage>(`
<style>
  .multiline { white-space: pre-line; overflow-wrap: anywhere; }
  .headline { font-size: 31px; }
  .emphasized { font-size: 19px; }
  .notice { margin-bottom: 5px; background: var(--solid); }
</style>
{{#if notice}}<p class="cell notice" role="status">{{notice}}</p>{{/if}}
<div class="cell">
  <div class="secondary">{{headline.label}}</div>
  <div class="headline">{{headline.value}}</div>
  {{#each facts}}<div class="secondary">{{label}} {{value}}</div>{{/each}}
</div>
<p>From {{seller.name}}<br><span class="secondary multiline">{{seller.details}}</span></p>
<p>To {{buyer.name}}<br><span class="secondary multiline">{{buyer.details}}</span></p>
<table>
  <thead>
    <tr class="secondary"><th scope="col">Description</th><th scope="col" class="amount">{{amountHeading}}</th></tr>
  </thead>
  <tbody>
    {{#each lines}}
      <tr>
        <td><div class="multiline">{{description}}</div><span class="secondary">{{qty}} × {{unitPrice}} | {{taxRate}} tax</span></td>
        <td class="amount">{{amount}}</td>
      </tr>
    {{/each}}
  </tbody>
  <tfoot>
    {{#each totals}}
      <tr class="{{#if isEmphasized}}emphasized{{else}}secondary{{/if}}">
        <th scope="row">{{label}}</th><td class="amount">{{value}}</td>
      </tr>
    {{/each}}
  </tfoot>
</table>
{{#each sections}}<p>{{label}}<br><span class="secondary multiline">{{value}}</span></p>{{/each}}
<p><a class="button plain" href="{{link}}/pdf">Download PDF</a></p>
{{#if canAnswer}}
  <form method="post">
    <button name="status" value="accepted">Accept quote</button>
    <details>
      <summary class="button plain">Decline</summary>
      <p class="secondary">{{seller.name}} will be told, and this quote can then no longer be accepted.</p>
      <button name="status" value="declined">Yes, decline it</button>
    </details>
  </form>
{{/if}}`);
