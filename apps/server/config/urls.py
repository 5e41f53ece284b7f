from django.urls import path, re_path

from accounts.views import AccountView, CodeView, LogoutView, RefreshView, VerifyView
from clips.keys import CLIP_KEY_PATTERN
from clips.views import ClipView
from coaching.views import CoachingView
from common.views import HealthView
from practice.views import PuttView, RoundView, SessionView
from sync.views import ChangesView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("auth/code", CodeView.as_view()),
    path("auth/verify", VerifyView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("account", AccountView.as_view()),
    path("sessions/<uuid:id>", SessionView.as_view()),
    path("putts/<uuid:id>", PuttView.as_view()),
    path("rounds/<uuid:id>", RoundView.as_view()),
    re_path(rf"^clips/(?P<key>{CLIP_KEY_PATTERN})$", ClipView.as_view()),
    path("changes", ChangesView.as_view()),
    path("coaching", CoachingView.as_view()),
]

handler400 = "common.exception_handlers.handle_bad_request"
handler404 = "common.exception_handlers.handle_not_found"
handler500 = "common.exception_handlers.handle_server_error"
