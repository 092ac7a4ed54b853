"""Every date field reads the day first. The calendar widget writes the first format."""

DATE_INPUT_FORMATS = [
    "%d/%m/%Y",
    "%d/%m/%y",
    "%d-%m-%Y",
    "%d.%m.%Y",
    "%d %b %Y",
    "%d %B %Y",
    "%Y-%m-%d",
    "%Y/%m/%d",
]
TIME_INPUT_FORMATS = ["%H:%M"]
