"""Production settings. Every secret and address comes from the environment."""

from config.settings.api import *
from config.settings.back_office import *
from config.settings.base import *
from config.settings.database import *
from config.settings.environment import *
from config.settings.jobs import *
from config.settings.logs import *
from config.settings.mail import *
from config.settings.messaging import *
from config.settings.payments import *
from config.settings.phone_app import *
from config.settings.security import *
from config.settings.seller import *
from config.settings.sign_in import *
from config.settings.storage import *
from config.settings.support import *
