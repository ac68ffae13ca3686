import { z } from "zod";

import {
  type CatalogText,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from "@lotwright/core/entities/lot";
import { sanitizeText, truncateAtWord } from "@lotwright/core/text";

import type { LookupSource } from "./lookup-source";

type SourceOptions = { url: string; userAgent: string; timeoutMs: number };

const namesSchema = z
  .array(z.object({ name: z.string() }))
  .transform(entries => entries.map(({ name }) => name).join(", "));

const booksSchema = z.record(
  z.string(),
  z.object({
    title: z.string(),
    subtitle: z.string().nullish(),
    authors: namesSchema.nullish(),
    publishers: namesSchema.nullish(),
    publish_date: z.string().nullish(),
    number_of_pages: z.number().nullish(),
  }),
);

const productSchema = z.object({
  status: z.number(),
  product: z
    .object({
      product_name: z.string().nullish(),
      generic_name: z.string().nullish(),
      brands: z.string().nullish(),
      quantity: z.string().nullish(),
    })
    .optional(),
});

function sendRequest(
  { url, userAgent, timeoutMs }: SourceOptions,
  path: string,
): Promise<Response> {
  return fetch(url + path, {
    headers: { "user-agent": userAgent },
    signal: AbortSignal.timeout(timeoutMs),
  });
}

function readJson(response: Response): Promise<unknown> {
  if (!response.ok)
    throw new Error(`Lookup source responded with HTTP ${response.status}`);
  return response.json();
}

/** Builds a description of `title` and one line for each fact that has a value. */
function buildCatalogText(
  title: string,
  facts: Record<string, string | number | null | undefined>,
): CatalogText {
  const factLines = Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
  const fullTitle = sanitizeText(title).replace(/\s+/g, " ").trim();
  const description = sanitizeText([fullTitle, ...factLines].join("\n"));
  return {
    title: truncateAtWord(fullTitle, MAX_TITLE_LENGTH),
    description: truncateAtWord(description, MAX_DESCRIPTION_LENGTH),
  };
}

/** Queries a server that has the Open Library Books API. */
export function createBookSource(options: SourceOptions): LookupSource {
  return {
    async findItem(gtin) {
      const key = `ISBN:${gtin}`;
      const response = await sendRequest(
        options,
        `/api/books.json?bibkeys=${key}&jscmd=data`,
      );
      const book = booksSchema.parse(await readJson(response))[key];
      if (!book) return null;
      const title = book.subtitle
        ? `${book.title}: ${book.subtitle}`
        : book.title;
      return buildCatalogText(title, {
        Author: book.authors,
        Publisher: book.publishers,
        Published: book.publish_date,
        Pages: book.number_of_pages,
        ISBN: gtin,
      });
    },
  };
}

/** Queries a server that has the Open Food Facts API. */
export function createProductSource(options: SourceOptions): LookupSource {
  return {
    async findItem(gtin) {
      const response = await sendRequest(
        options,
        `/api/v2/product/${gtin}?product_type=all`,
      );
      if (response.status === 404) return null;
      const { status, product } = productSchema.parse(await readJson(response));
      if (status === 0 || !product?.product_name) return null;
      return buildCatalogText(product.product_name, {
        Brand: product.brands,
        Type: product.generic_name,
        Size: product.quantity,
      });
    },
  };
}
