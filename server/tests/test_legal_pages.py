import pytest

from tests.account_support import PHONE, RESEND_INTERVAL, put_phone, read_code, sign_up_by_phone
from tests.support import PASSWORD


async def submit_password(client, email, password=PASSWORD):
    form = {"email": email, "password": password}
    return await client.post("/legal/deletion-by-password", data=form)


async def submit_phone_and_code(client):
    await client.post("/legal/deletion-code", data={"phone": "(11) 98765-4321"})
    form = {"phone": PHONE, "code": read_code(PHONE)}
    return await client.post("/legal/deletion-by-phone", data=form)


@pytest.mark.parametrize("page", ["privacy", "terms", "deletion"])
@pytest.mark.parametrize("language", ["pt-BR", "en"])
async def test_page_is_public_and_names_the_contact(client, settings, page, language):
    settings.privacy_contact_email = "dpo@example.com"
    html = (await client.get(f"/legal/{page}", params={"language": language})).text
    assert f'<html lang="{language}">' in html
    assert "mailto:dpo@example.com" in html


async def test_password_form_deletes_the_account(client, rider):
    assert "Sua conta foi excluída" in (await submit_password(client, rider.user["email"])).text
    assert (await rider.get("/me")).status_code == 401


async def test_wrong_password_keeps_the_account(client, rider):
    response = await submit_password(client, rider.user["email"], "wrong password")
    assert "E-mail ou senha incorretos" in response.text
    assert (await rider.get("/me")).status_code == 200


async def test_code_form_deletes_a_phone_only_account(app, client, clock):
    rider = await sign_up_by_phone(app, clock)
    await submit_phone_and_code(client)
    assert (await rider.get("/me")).status_code == 401


async def test_code_form_does_not_delete_an_account_with_a_password(client, rider, clock):
    await put_phone(rider)
    clock.shift(RESEND_INTERVAL)
    assert "Esta conta tem senha" in (await submit_phone_and_code(client)).text


async def test_typed_markup_stays_text(client):
    response = await submit_password(client, '"><b>')
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
