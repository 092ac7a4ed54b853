from typing import Any

from django.core.management.base import BaseCommand

from dev.catalogs import (
    TRANSLATED_LANGUAGES,
    extract_template,
    get_catalog_path,
    list_app_directories,
    update_catalog,
)


class Command(BaseCommand):
    help = "Add new texts to each app's gettext catalogs, and drop the unused ones."

    def handle(self, *args: Any, **options: Any) -> None:
        for app_directory in list_app_directories():
            template = extract_template(app_directory)
            for language in TRANSLATED_LANGUAGES:
                path = get_catalog_path(app_directory, language)
                if len(template) > 0 or path.exists():
                    update_catalog(path, template)
