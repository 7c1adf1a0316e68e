from django.urls import path

from accounts import views

urlpatterns = [
    path("account/", views.AccountView.as_view()),
    path("sessions/", views.SessionListView.as_view()),
    path("sessions/current/", views.CurrentSessionView.as_view()),
    path("sign-in-codes/", views.SignInCodeView.as_view()),
]
