from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, StringConstraints

from roadstead.schemas import Id, RequestSchema, ResponseSchema

Email = Annotated[EmailStr, AfterValidator(str.lower)]
DisplayName = Annotated[str, StringConstraints(min_length=2, max_length=40)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=128)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=8, max_length=128)
]
Code = Annotated[str, StringConstraints(pattern="^[0-9]{6}$")]


class EmailRequest(RequestSchema):
    email: Email


class SignUpRequest(EmailRequest):
    password: NewPassword
    display_name: DisplayName
    accepted_terms: Literal[True]


class SignInRequest(EmailRequest):
    password: Password


class VerifyRequest(EmailRequest):
    code: Code


class ResetConfirmRequest(EmailRequest):
    code: Code
    password: NewPassword


class Account(ResponseSchema):
    """A user as shown to that user alone."""

    id: Id
    email: str
    display_name: str
    boat_name: str | None
    home_port: str | None
    avatar_url: str | None
    is_email_verified: bool
    is_moderator: bool
    is_suspended: bool
    created_at: datetime


class AuthSession(ResponseSchema):
    token: str
    user: Account


class Author(ResponseSchema):
    """A user as shown to others. `id` is null once the account is deleted."""

    id: Id | None
    display_name: str
    boat_name: str | None
    avatar_url: str | None
