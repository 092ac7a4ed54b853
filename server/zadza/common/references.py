from uuid import UUID


def format_reference(record_id: UUID) -> str:
    """Return the short form of an id that receipts and statements show."""
    return f"ZD-{record_id.hex[:8].upper()}"
