import pypdfium2
import zxingcpp

RENDER_SCALE = 2


def decode_qr_codes(pdf_content):
    """Render each page as a printer would, and return the text of every QR code on it."""
    return [
        barcode.text
        for page in pypdfium2.PdfDocument(pdf_content)
        for barcode in zxingcpp.read_barcodes(page.render(scale=RENDER_SCALE).to_pil())
    ]
