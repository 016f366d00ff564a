import { createRequire } from 'node:module';
import express, { type ErrorRequestHandler, type Response, type Router } from 'express';
import Handlebars from 'handlebars';
import type { Logger } from 'pino';
import { setRefusalStatus, toRefusal } from './errors';
import { PAGE_STYLESHEET } from './pageStylesheet';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/oxanium/400Regular/Oxanium_400Regular.ttf',
);

const renderLayout = Handlebars.compile<{ title: string; content: string }>(`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{title}} | Daycomb</title>
    <link rel="stylesheet" href="/assets/page.css">
    <link rel="icon" href="data:,">
  </head>
  <body>
    <main>
      <p class="banner">Daycomb</p>
      <h1>{{title}}</h1>
      {{{content}}}
    </main>
  </body>
</html>`);

const renderParagraph = Handlebars.compile<{ text: string }>('<p>{{text}}</p>');

export const parseForm = express.urlencoded({ extended: false, limit: '16kb' });

/** `content` is HTML: render it with Handlebars, which escapes every value. */
export function sendPage(response: Response, title: string, content: string): void {
  response.set('Cache-Control', 'no-store').type('html').send(renderLayout({ title, content }));
}

export function sendMessagePage(response: Response, title: string, text: string): void {
  sendPage(response, title, renderParagraph({ text }));
}

/** Answers the errors of browser-facing routes with a page rather than JSON. */
export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const refusal = toRefusal(error, logger);
    if (response.headersSent) next(refusal);
    else sendMessagePage(setRefusalStatus(response, refusal), 'That did not work', refusal.message);
  };
}

export function addPageAssetRoutes(router: Router): void {
  router.get('/assets/page.css', (_request, response) => {
    response.type('css').send(PAGE_STYLESHEET);
  });
  router.get('/assets/oxanium.ttf', (_request, response) => {
    response.sendFile(FONT_PATH, { maxAge: '30d', dotfiles: 'allow' });
  });
}
