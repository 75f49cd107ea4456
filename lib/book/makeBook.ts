import "./type/fontEncodings";
import { t } from "@lingui/core/macro";
import PDFDocument from "pdfkit";
import { getLocale } from "@/config/i18n";
import { toVisitVersion } from "@/db/visits/backedUp";
import { eraseWorkFile, openWorkFile } from "@/device/files/workFiles";
import type { BookOptions, BookScope } from "@/models/book/options";
import { UserFacingError } from "@/models/errors";
import { nameFile, type MadeFile } from "@/models/files";
import type { PersonId } from "@/models/people/person";
import { reportStage, type ReportProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { createDesign } from "./layout/design";
import { stack } from "./layout/strips";
import { layOutBook, layOutPage, type Layout } from "./layOutBook";
import { setMargins } from "./parts/margins";
import { measurePhotos } from "./photos";
import { printPage } from "./print/printPage";
import { writePdf } from "./print/writePdf";
import { readContents } from "./readContents";
import { loadFonts, type Fonts } from "./type/fonts";
import { createTypesetter, type Typesetter } from "./type/typesetter";

function startDocument(fonts: Fonts, title: string, author: string) {
  // With no font named, pdfkit loads none of its own.
  const document = new PDFDocument({
    font: "",
    autoFirstPage: false,
    pdfVersion: "1.7",
    lang: getLocale(),
    displayTitle: true,
    info: { Title: title, Author: author },
  });
  for (const [face, { bytes }] of Object.entries(fonts)) document.registerFont(face, bytes);
  return document;
}

const print = (
  name: string,
  document: PDFKit.PDFDocument,
  type: Typesetter,
  { pages, unnumbered }: Layout,
  title: string,
  report: ReportProgress
) =>
  writePdf(name, document, async (flush) => {
    let section = document.outline;
    for (const [index, page] of pages.entries()) {
      await report(index / pages.length);
      const margins = index < unnumbered ? [] : setMargins(type, page, index + 1, title);
      await printPage(document, type.design, [...stack(page.strips).marks, ...margins], index + 1);
      for (const { bookmark } of page.strips) {
        if (bookmark?.level === "section") section = document.outline.addItem(bookmark.title);
        else if (bookmark) section.addItem(bookmark.title);
      }
      await flush();
    }
  });

/** A book of a selection of visits, or a page of one. */
export async function makeBook(personId: PersonId, scope: BookScope, options: BookOptions, report: ReportProgress): Promise<MadeFile> {
  const contents = await readContents(personId, scope, reportStage(report, 0, 0.05));
  const visits = contents.visits.map(({ visit }) => visit);
  if (!visits[0]) throw new UserFacingError(t`There are no visits to print.`);
  const fonts = await loadFonts();
  const document = startDocument(fonts, options.title, contents.author);
  const type = createTypesetter(document, fonts, createDesign(options));
  const photoSizes = await measurePhotos(
    document,
    visits.flatMap(({ photo }) => photo ?? []),
    reportStage(report, 0.05, 0.15)
  );
  const isPage = "visitId" in scope;
  const layout = isPage
    ? layOutPage(type, contents, photoSizes)
    : await layOutBook(type, contents, options, photoSizes, reportStage(report, 0.15, 0.45));
  const name = nameFile(`${contents.author} ${isPage ? "page" : "book"}`, "pdf");
  try {
    await print(name, document, type, layout, options.title, reportStage(report, 0.45, 1));
  } catch (error) {
    await runIgnoringErrors(() => eraseWorkFile(name));
    throw error;
  }
  const withoutPhoto = visits.filter(({ photo }) => photo && !photoSizes.has(photo));
  return { file: await openWorkFile(name), savedAt: new Date().toISOString(), visits: visits.map(toVisitVersion), withoutPhoto };
}
