import { startHttpServer } from "./http-server";

export const LOOKUP_CODES = {
  book: "9780141439518",
  product: "0012345678905",
  failing: "9780743273565",
  unresponsive: "9780306406157",
};

const BOOK = {
  title: "Pride and Prejudice",
  authors: [{ name: "Jane Austen" }],
  number_of_pages: 480,
};

function buildResponse({
  href,
  pathname,
  searchParams,
}: URL): Response | Promise<Response> {
  if (href.includes(LOOKUP_CODES.failing))
    return new Response(null, { status: 503 });
  if (href.includes(LOOKUP_CODES.unresponsive)) return new Promise(() => {});
  if (pathname === "/api/books.json") {
    const key = `ISBN:${LOOKUP_CODES.book}`;
    return Response.json(
      searchParams.get("bibkeys") === key ? { [key]: BOOK } : {},
    );
  }
  if (pathname === `/api/v2/product/${LOOKUP_CODES.product}`)
    return new Response(null, {
      status: 302,
      headers: { location: "/other-database" },
    });
  if (pathname === "/other-database")
    return Response.json({
      status: 1,
      product: { product_name: "Dutch Oven", brands: "Acme" },
    });
  return Response.json({ status: 0 }, { status: 404 });
}

/** Serves LOOKUP_CODES in the Open Library and Open Food Facts formats. */
export async function startLookupServer(): Promise<{
  environment: Record<string, string>;
  requests: Request[];
  close(): void;
}> {
  const requests: Request[] = [];
  const { url, close } = await startHttpServer(request => {
    requests.push(request);
    return buildResponse(new URL(request.url));
  });
  return {
    environment: { BOOK_LOOKUP_URL: url, PRODUCT_LOOKUP_URL: url },
    requests,
    close,
  };
}
